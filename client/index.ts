import { registerRootComponent } from "expo";
import { App } from "./App";
// Defines the background task, which must exist before any screen does.
import "./lib/location-sharing";

registerRootComponent(App);
