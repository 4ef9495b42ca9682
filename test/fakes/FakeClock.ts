import dayjs from 'dayjs';

/** Stands still until it is advanced. It does not affect timers. */
export class FakeClock {
  constructor(private instant: Date) {}

  now = () => new Date(this.instant);

  set(instant) {
    this.instant = instant;
  }

  advance(amount, unit) {
    this.instant = dayjs(this.instant).add(amount, unit).toDate();
  }
}
