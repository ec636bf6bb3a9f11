import type { ExerciseGenerator } from "@sixain/dealer-engine";
import { createContext, useContext } from "react";
import type { Billing } from "@/billing/billing";

/** What an entry point or a test supplies to the app. */
export interface AppDependencies {
  billing: Billing;
  generateExercises: ExerciseGenerator;
  isScreenReaderEnabled: () => Promise<boolean>;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) throw new Error("useDependencies requires a DependenciesContext provider");
  return dependencies;
}
