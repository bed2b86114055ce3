import { useNavigation } from "@react-navigation/native";
import Screen from "../../components/ui/Screen.jsx";
import ConnectionBanners from "./ConnectionBanners.jsx";

/** `Screen` inside an open company: with Back, and the offline and read-only banners above `banner`. */
export default function AppScreen({ banner, ...screenProps }) {
  const navigation = useNavigation();
  return (
    <Screen
      onBack={() => navigation.goBack()}
      banner={
        <>
          <ConnectionBanners />
          {banner}
        </>
      }
      {...screenProps}
    />
  );
}
