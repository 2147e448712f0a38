const person = (extension, fullName, department, position) => ({
  id: `00000000-0000-4000-9000-00000000${extension}`,
  fullName,
  department,
  position,
  extension,
  phones: [`+99871000${extension}`],
  email: `${extension}@ministry.example`,
  updatedAt: '2027-01-04T09:00:00.000Z',
  hasAccount: true
});

export const people = {
  aziz: person('2040', 'Aziz Rahimov', 'Devonxona', 'Bosh mutaxassis'),
  dilnoza: person('2045', 'Dilnoza Karimova', 'Buxgalteriya', 'Bosh hisobchi'),
  olga: person('2042', 'Ольга Петрова', 'Yuridik boʻlim', 'Maslahatchi')
};

/** In the directory, with no phone on the scripted exchange. */
export const otherStaff = [
  person('2101', 'Sardor Xoʻjayev', 'Axborot texnologiyalari', 'Muhandis'),
  person('2102', 'Қодиров Улуғбек', 'Buxgalteriya', 'Hisobchi'),
  person(
    '2118',
    'Abdurahmonxoʻjayeva Gulchehrabonu',
    'Xalqaro hamkorlik va investitsiyalar boshqarmasi',
    'Boshqarma boshligʻining birinchi oʻrinbosari'
  ),
  {
    ...person('2900', 'Qorovulxona', 'Xavfsizlik xizmati', ''),
    phones: [],
    email: null,
    hasAccount: false
  }
];

export const secretOf = extension =>
  Object.values(people).some(someone => someone.extension === extension) &&
  `secret-${extension}`;

export const sipDetailsOf = ({ extension, fullName }) => ({
  username: extension,
  secret: secretOf(extension),
  displayName: fullName
});
