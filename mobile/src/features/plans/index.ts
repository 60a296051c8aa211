export { LimitNotice } from './components/LimitNotice';
export { useLimitGate } from './hooks/useLimitGate';
export { usePlanActivation } from './hooks/usePlanActivation';
export { useReportClaim } from './hooks/useReportClaim';
export { listQueuedUploads } from './localUsage';
