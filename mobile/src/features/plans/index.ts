export { LimitNotice } from './components/LimitNotice';
export { useAllowance } from './hooks/useAllowance';
export { useLimitGate } from './hooks/useLimitGate';
export { useReportClaim } from './hooks/useReportClaim';
