/** Tasks as a backup file holds them. */
export const RENT_TASK = {
  id: 'rent',
  title: 'Rent',
  mode: 'once',
  at: '2027-01-07T09:00:00+08:00',
};

export const MEDICINE_TASK = {
  id: 'medicine',
  title: 'Medicine',
  mode: 'interval',
  intervalValue: 8,
  intervalUnit: 'hour',
  startAt: '2027-01-07T14:00:00+08:00',
};
