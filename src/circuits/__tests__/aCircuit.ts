export const aCircuit = (fields) => ({
  id: fields.name,
  country: null,
  region: '',
  centre: null,
  lengthM: null,
  custom: false,
  shape: () => null,
  ...fields,
});
