import type { Scenario } from './scenario';

export const editorScenarios: Record<string, Scenario> = {};
