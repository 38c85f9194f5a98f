import type { PreviewPage } from '../../dev/server/previewPage';

export interface ScenarioContext extends PreviewPage {
  /** Saves a screenshot named after the scenario and `stateName`. */
  captureScreen(stateName: string): Promise<void>;
}

/** Starts at Sign-in on a fresh install, and runs once per language and phone size. */
export type Scenario = (context: ScenarioContext) => Promise<void>;
