import { useSelector } from "react-redux";

export function useNetworkStatus() {
  return { isOnline: useSelector((state) => state.connection.isOnline) };
}
