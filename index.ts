import { registerRootComponent } from "expo";

import { createApp } from "@/App";
import { phoneServices } from "@/device/phone-services";

registerRootComponent(createApp(phoneServices));
