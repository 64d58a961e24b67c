export { VisitorsInsideScreen as default } from '@/features/gateLog/VisitorsInsideScreen';
