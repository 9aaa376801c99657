/** Returns the id of the demo member who signs in with `phoneNumber`. */
export async function findMemberId(demo, { phoneNumber }) {
  const [{ id }] = await demo.runSql('SELECT id FROM members WHERE phone = $1', [`+91${phoneNumber}`]);
  return id;
}
