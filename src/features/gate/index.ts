export { formatLeaseEnd, formatLeaseWindow, formatPermitEnd, formatPermitWindow } from './passTimes';
