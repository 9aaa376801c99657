import { vehicleFieldsSchema } from './tripReferenceData';

const parseVehicle = (name) => vehicleFieldsSchema.safeParse({ name, driver_name: '', capacity_kg: '' });

it.each(['MH 12 AB 4321', 'mh12ab4321', ' MH-12-AB-4321 ', 'MH १२ AB ४३२१'])(
  'stores the number "%s" in one form',
  (name) => {
    expect(parseVehicle(name).data.name).toBe('MH 12 AB 4321');
  },
);

it('requires a number that is more than separators', () => {
  expect(parseVehicle(' - ').error.issues).toMatchObject([{ message: 'required' }]);
});
