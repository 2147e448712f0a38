export const EmployeeScreen = () => null;
