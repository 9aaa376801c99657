import { getCorrectedTime, getTimestampAfter } from './timestamps';

it('dates an edit after its row when the clock is behind', () => {
  expect(getTimestampAfter('2027-01-10T10:00:00.000Z', new Date('2027-01-10T09:00:00Z'))).toBe(
    '2027-01-10T10:00:00.001Z',
  );
});

describe('getCorrectedTime', () => {
  it("adds the elapsed time to the server's", () => {
    expect(getCorrectedTime(1500, { deviceTimeMs: 1000, serverTimeMs: 9000 }).getTime()).toBe(9500);
  });

  it('trusts the device after its fast clock is set right', () => {
    expect(getCorrectedTime(9500, { deviceTimeMs: 99_000, serverTimeMs: 9000 }).getTime()).toBe(9500);
  });

  it('trusts the device after its clock that was a day slow is set right', () => {
    const dayMs = 24 * 60 * 60 * 1000;
    expect(getCorrectedTime(dayMs + 500, { deviceTimeMs: 0, serverTimeMs: dayMs }).getTime()).toBe(
      dayMs + 500,
    );
  });

  it("is never before the server's last known time", () => {
    expect(getCorrectedTime(0, { deviceTimeMs: 9000, serverTimeMs: 9000 }).getTime()).toBe(9000);
  });
});
