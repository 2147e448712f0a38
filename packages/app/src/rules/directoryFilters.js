export const NO_FILTERS = { department: null, position: null };

export const isFiltered = ({ department, position }) =>
  Boolean(department || position);

export const applyFilters = (employees, { department, position }) =>
  employees.filter(
    employee =>
      (!department || employee.department === department) &&
      (!position || employee.position === position)
  );

/** The values of `field` that leave someone, given the other filter. */
export const choicesFor = (employees, filters, field) => {
  const counts = new Map();
  for (const one of applyFilters(employees, { ...filters, [field]: null })) {
    if (one[field]) counts.set(one[field], (counts.get(one[field]) ?? 0) + 1);
  }
  return Array.from(counts, ([label, count]) => ({ id: label, label, count }));
};
