import {
  addMember,
  createOrganisation,
  generateLogin,
  generateOrganisationDetails,
  runOrganisationSql,
} from '../../dev/backend/organisations';
import { SimulatedDevice } from '../../dev/simulation/SimulatedDevice';
import { addReferenceData } from './records';

/** An organisation of one test, on a running backend. */
export class TestOrganisation {
  details = generateOrganisationDetails();
  admin = generateLogin('Anita Deshmukh');
  devices = [];

  constructor(backend) {
    this.backend = backend;
  }

  static async create(backend) {
    const organisation = new TestOrganisation(backend);
    organisation.id = await createOrganisation(backend, organisation.details, organisation.admin);
    return organisation;
  }

  async addMember(roles, name = 'Sagar Bhosale') {
    const login = generateLogin(name);
    return { ...login, id: await addMember(this.backend, this.id, login, roles) };
  }

  /** Returns a simulated device on which `login` is signed in and synced. */
  async createDevice(login = this.admin) {
    const device = new SimulatedDevice(this.backend);
    this.devices.push(device);
    await device.signIn(login);
    await device.synchronize();
    return device;
  }

  /** Runs `work` on a device of the admin and syncs it. */
  async writeAsAdmin(work) {
    this.adminDevice ??= await this.createDevice();
    await this.adminDevice.synchronize();
    const result = await this.adminDevice.write(work);
    await this.adminDevice.synchronize();
    return result;
  }

  /** Adds a farmer, a collection point and wheat with rates for grades A and B. Returns their ids. */
  addReferenceData() {
    return this.writeAsAdmin(addReferenceData);
  }

  runSql(statement, values) {
    return runOrganisationSql(this.backend, this.id, statement, values);
  }

  listServerRows(table) {
    return this.runSql(`SELECT * FROM ${table} WHERE org_id = get_org_id()`);
  }

  setMemberActive(member, isActive) {
    return this.runSql('UPDATE members SET active = $1 WHERE id = $2', [isActive, member.id]);
  }

  setMemberRoles(member, roles) {
    return this.runSql('UPDATE members SET roles = $1 WHERE id = $2', [roles, member.id]);
  }

  async destroy() {
    for (const device of this.devices) await device.destroy();
  }
}
