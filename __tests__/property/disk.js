// What is really on the disk, read without the app's help.

const easternDate = time =>
  new Date(time).toLocaleDateString('sv-SE', { timeZone: 'America/New_York' });

export function forecastsOn(device) {
  const today = easternDate(Date.now());
  return Object.fromEntries(
    device.forecastIds().map(id => {
      const { days, fetchedAt } = JSON.parse(device.disk.get(`sample:forecast:${id}`));
      const age = Date.now() - Date.parse(fetchedAt);
      return [id, { serial: Math.round(days[0][1] * 100), isUsable: days.at(-1)[0] >= today, age }];
    }),
  );
}
