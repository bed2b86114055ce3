import { useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";
import { DateTimePickerContext } from "./components/inputs/DateTimePickerContext.js";
import ErrorBoundary from "./components/ui/ErrorBoundary.jsx";
import ThemeProvider from "./components/ui/ThemeProvider.jsx";
import { ServicesContext } from "./context/ServicesContext.js";
import { createAppStore } from "./context/store/createAppStore.js";
import { restoreSession, stopSession } from "./context/store/sessionThunks.js";
import RootNavigator from "./navigation/RootNavigator.jsx";

export default function App({ services }) {
  const [store] = useState(() => createAppStore(services));

  useEffect(() => {
    store.dispatch(restoreSession());
    return () => store.dispatch(stopSession());
  }, [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <DateTimePickerContext value={services.DateTimePicker}>
              <Provider store={store}>
                <ThemeProvider>
                  <ErrorBoundary>
                    <RootNavigator />
                  </ErrorBoundary>
                </ThemeProvider>
              </Provider>
            </DateTimePickerContext>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
