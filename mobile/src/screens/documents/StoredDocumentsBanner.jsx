import Banner from "../../components/ui/Banner.jsx";

export default function StoredDocumentsBanner() {
  return (
    <Banner
      rounded
      icon="cloud-off-outline"
      message="Only documents seen on this phone are listed until it connects."
    />
  );
}
