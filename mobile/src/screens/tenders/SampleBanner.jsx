import Banner from "../../components/ui/Banner.jsx";

export default function SampleBanner() {
  return (
    <Banner
      rounded
      tone="primary"
      icon="information-outline"
      title="Samples,"
      message="not real contracts."
    />
  );
}
