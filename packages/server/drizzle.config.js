export default {
  dialect: 'postgresql',
  schema: './src/*/tables.js',
  out: './migrations',
  casing: 'snake_case'
};
