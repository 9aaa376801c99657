import type { Role } from '../../domain/permissions';
import type { Login } from '../backend/organisations';

export const demoLogins: Record<Role, Login> = {
  admin: { name: 'Anita Deshmukh', phoneNumber: '9000000001', email: 'anita@example.org' },
  field: { name: 'Prakash Jagtap', phoneNumber: '9000000002', email: 'prakash@example.org' },
  collector: { name: 'Sagar Bhosale', phoneNumber: '9000000003', email: 'sagar@example.org' },
  warehouse: { name: 'Meena Kulkarni', phoneNumber: '9000000004', email: 'meena@example.org' },
  logistics: { name: 'Imran Shaikh', phoneNumber: '9000000005', email: 'imran@example.org' },
};
