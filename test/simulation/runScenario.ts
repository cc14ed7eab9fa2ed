import { judgeTrace } from './judgeTrace';
import type { Scenario } from './scenario';
import { Simulation } from './Simulation';

export const runScenario = async (scenario: Scenario) =>
  judgeTrace(await new Simulation(scenario).recordTrace(), scenario.os);
