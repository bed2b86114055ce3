import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import ModalHost from "../components/dialogs/ModalHost.jsx";
import ToastOutlet from "../components/ui/ToastOutlet.jsx";
import { useCompanies } from "../hooks/useCompanies.js";
import { JOIN_SCREENS } from "../screens/people/joinRoutes.js";
import BlockedCompanyScreen from "../screens/session/BlockedCompanyScreen.jsx";
import CompanyPickerScreen from "../screens/session/CompanyPickerScreen.jsx";
import ResetPasswordScreen from "../screens/session/ResetPasswordScreen.jsx";
import SignInScreen from "../screens/session/SignInScreen.jsx";
import StartScreen from "../screens/session/StartScreen.jsx";
import ReminderScheduler from "../screens/tasks/ReminderScheduler.jsx";
import { useAppTheme } from "../styles/index.js";
import { COMPANY_SCREENS } from "./companyScreens.js";
import { ROUTES } from "./routeNames.js";

const Stack = createNativeStackNavigator();

const SCREENS_BY_STAGE = {
  signed_out: {
    [ROUTES.SignIn]: SignInScreen,
    [ROUTES.ResetPassword]: ResetPasswordScreen,
    ...JOIN_SCREENS,
  },
  choosing_company: { [ROUTES.CompanyPicker]: CompanyPickerScreen, ...JOIN_SCREENS },
  company_blocked: { [ROUTES.BlockedCompany]: BlockedCompanyScreen },
  company_open: COMPANY_SCREENS,
};

export default function RootNavigator() {
  const { stage } = useCompanies();
  const { navigationTheme } = useAppTheme();
  const screens = SCREENS_BY_STAGE[stage];
  if (!screens) return <StartScreen />;

  // The key ends a stage's screens and their dialogs in one render, before their data has gone.
  return (
    <NavigationContainer key={stage} theme={navigationTheme}>
      <ModalHost>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={component.navigationOptions}
            />
          ))}
        </Stack.Navigator>
        {stage === "company_open" && <ReminderScheduler />}
        <ToastOutlet />
      </ModalHost>
    </NavigationContainer>
  );
}
