import { getAnswerableFields, isAnswered } from "@threadmark/domain";
import AnswerList from "../../components/form/AnswerList.jsx";
import Banner from "../../components/ui/Banner.jsx";
import Card from "../../components/ui/Card.jsx";
import SectionHeading from "../../components/ui/SectionHeading.jsx";
import MediaGallery from "../capture/MediaGallery.jsx";

/** The answers under the template version that they were given to, and every photo and video. */
export default function HistoryAnswers({ history, template }) {
  const { answers, media } = history;
  const shownPhotoKeys = (template ? getAnswerableFields(template, answers) : [])
    .filter((field) => field.type === "photo" && isAnswered(answers[field.key]))
    .map((field) => field.key);
  const otherMedia = media.filter((item) => !shownPhotoKeys.includes(item.field_key));

  return (
    <>
      {template ? (
        <AnswerList
          template={template}
          answers={answers}
          hidesUnanswered={history.outcome === "no_access"}
          renderPhotos={(field) => (
            <MediaGallery media={media.filter((item) => item.field_key === field.key)} />
          )}
        />
      ) : (
        <Banner
          rounded
          icon="cloud-off-outline"
          message="Connect to load this history's template and see its answers."
        />
      )}
      {otherMedia.length > 0 && (
        <>
          <SectionHeading title="Photos and video" />
          <Card>
            <MediaGallery media={otherMedia} />
          </Card>
        </>
      )}
    </>
  );
}
