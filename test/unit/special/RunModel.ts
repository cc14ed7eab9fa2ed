/** A stopwatch that counts seconds one by one. It shares no code with the app and has no clock. */
export class RunModel {
  isPaused = false;
  workedSec = 0;
  /** The current phase, then those that follow. */
  private phases: { name: string; cycle: string; secondsLeft: number }[] = [];

  constructor({ workMin, restMin, cycles }) {
    for (let number = 1; number <= cycles; number += 1) {
      const cycle = `${number}/${cycles}`;
      this.phases.push({ name: 'work', cycle, secondsLeft: workMin * 60 });
      if (number < cycles) {
        this.phases.push({ name: 'rest', cycle, secondsLeft: restMin * 60 });
      }
    }
  }

  isFinished() {
    return this.phases.length === 0;
  }

  countSeconds(seconds: number) {
    for (let index = 0; index < seconds; index += 1) {
      this.countSecond();
    }
  }

  skipPhase() {
    this.phases.shift();
    this.isPaused = false;
  }

  readDial() {
    if (this.isFinished()) {
      return 'finished';
    }
    const [{ name, cycle, secondsLeft }] = this.phases;
    const digits = new Date(secondsLeft * 1000).toISOString().slice(14, 19);
    return `${this.isPaused ? 'paused' : name} ${cycle} ${digits}`;
  }

  listSecondsToAlerts() {
    let seconds = 0;
    return this.isPaused
      ? []
      : this.phases.map(phase => (seconds += phase.secondsLeft));
  }

  private countSecond() {
    const [phase] = this.phases;
    if (!phase || this.isPaused) {
      return;
    }
    phase.secondsLeft -= 1;
    this.workedSec += phase.name === 'work' ? 1 : 0;
    if (phase.secondsLeft === 0) {
      this.phases.shift();
    }
  }
}
