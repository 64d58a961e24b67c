export { GateLogScreen as default } from '@/features/gateLog/GateLogScreen';
