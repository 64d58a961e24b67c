export { formatHolderName, GateEventRow, getOutcome } from './GateEventRow';
