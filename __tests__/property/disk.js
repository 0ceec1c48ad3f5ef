// What is really on the disk, read without the app's help.

const eastern = new Intl.DateTimeFormat('sv-SE', { timeZone: 'America/New_York' });

export function forecastsOn(device) {
  const today = eastern.format(Date.now());
  return Object.fromEntries(
    device.forecastIds().map(id => {
      const { days, fetchedAt } = JSON.parse(device.disk.get(`sample:forecast:${id}`));
      const serial = Math.round([days.highF[0]].flat()[0] * 100);
      return [id, { serial, isUsable: days.date.at(-1) >= today, age: Date.now() - fetchedAt }];
    }),
  );
}
