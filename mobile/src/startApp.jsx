import { registerRootComponent } from "expo";
import App from "./App.jsx";

/** Runs the app on the `services` that an entry point built. */
export function startApp(services) {
  registerRootComponent(function Root() {
    return <App services={services} />;
  });
}
