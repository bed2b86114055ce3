import { setGlobalOptions } from "firebase-functions/v2";

setGlobalOptions({ region: "europe-west2", memory: "512MiB" });
