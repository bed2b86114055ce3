import { useForm } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../styles/index.js";
import Banner from "../ui/Banner.jsx";
import TemplateFields from "./TemplateFields.jsx";

function renderPhotos() {
  return (
    <Banner
      rounded
      tone="primary"
      icon="camera-plus-outline"
      message="Photos are taken here on site."
    />
  );
}

/** The fields as an operative sees them. They can be tried, and nothing is saved. */
export default function TemplatePreview({ template }) {
  const { control } = useForm({ defaultValues: { answers: {} } });
  return (
    <View style={styles.fields}>
      <TemplateFields template={template} control={control} renderPhotos={renderPhotos} />
    </View>
  );
}

const styles = StyleSheet.create({ fields: { gap: SPACING.md } });
