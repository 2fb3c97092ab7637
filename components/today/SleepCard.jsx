export { SleepAndSteps as SleepCard } from './SleepAndSteps';
