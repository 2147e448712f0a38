export const postOf = ({ position, department }) =>
  [position, department].filter(Boolean).join(' · ');
