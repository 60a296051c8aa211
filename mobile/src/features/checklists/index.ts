export * from './components/ChecklistCard';
export * from './hooks/useChecklist';
export * from './hooks/useChecklistRuns';
export * from './hooks/useTakeOffChecklist';
