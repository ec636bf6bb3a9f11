import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import { type ComponentType, Fragment, type PropsWithChildren } from "react";
import { type AppDependencies, DependenciesContext } from "./dependencies";

export function registerApp(
  dependencies: AppDependencies,
  Wrapper: ComponentType<PropsWithChildren> = Fragment,
): void {
  preventAutoHideAsync();
  const routeContext = require.context("../app");
  registerRootComponent(() => (
    <Wrapper>
      <DependenciesContext value={dependencies}>
        <ExpoRoot context={routeContext} />
      </DependenciesContext>
    </Wrapper>
  ));
}
