import "./global.css";
import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { App } from "@/app/App";
import { launch } from "@/services/launch";

void preventAutoHideAsync();
launch();
registerRootComponent(App);
