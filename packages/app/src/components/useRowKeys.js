// On a phone the system moves the focus among a list's rows.
export const useRowKeys = () => {};
