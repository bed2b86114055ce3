import { getVisibleFields, isAnswered } from "@threadmark/domain";
import { Fragment } from "react";
import { Divider } from "react-native-paper";
import Card from "../ui/Card.jsx";
import SectionHeading from "../ui/SectionHeading.jsx";
import TemplateField from "./TemplateField.jsx";

function groupBySection(fields) {
  const sections = [{ key: "", label: "Answers", fields: [] }];
  for (const field of fields) {
    if (field.type === "section") sections.push({ ...field, fields: [] });
    else sections.at(-1).fields.push(field);
  }
  return sections.filter((section) => section.fields.length > 0);
}

/** Recorded answers, one card a section. `hidesUnanswered` suits a visit with no access. */
export default function AnswerList({ template, answers, hidesUnanswered, renderPhotos }) {
  const fields = getVisibleFields(template, answers).filter(
    (field) => !hidesUnanswered || field.type === "section" || isAnswered(answers[field.key]),
  );
  return groupBySection(fields).map((section) => (
    <Fragment key={section.key}>
      <SectionHeading title={section.label} />
      <Card>
        {section.fields.map((field, index) => (
          <Fragment key={field.key}>
            {index > 0 && <Divider />}
            <TemplateField
              readOnly
              field={field}
              value={answers[field.key]}
              renderPhotos={renderPhotos}
            />
          </Fragment>
        ))}
      </Card>
    </Fragment>
  ));
}
