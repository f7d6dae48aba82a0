import "@/lib/zodWithoutEval";
import "@fontsource-variable/inter/index.css";
import "./global.css";
import { createRoot } from "react-dom/client";
import { App } from "@/app/App";

createRoot(document.getElementById("root") as HTMLElement).render(<App />);
