import { describeMessage } from "@threadmark/domain";
import { useFileUrl } from "../../hooks/useFileUrl.js";
import { useSession } from "../../hooks/useSession.js";
import StoredImage from "./StoredImage.jsx";

function Attachment({ path }) {
  return (
    <a className="image-button" href={useFileUrl(path).data} target="_blank" rel="noreferrer">
      <StoredImage path={path} alt="The message's photo" missingText="Could not be loaded" />
    </a>
  );
}

export default function PinMessages({ messages }) {
  const { timeZone } = useSession();
  if (messages.length === 0) return null;
  return (
    <section className="pin-messages" aria-label="Messages">
      <h2>Messages</h2>
      {messages.map((message) => (
        <div key={message.id}>
          <p className="caption">{describeMessage(message, timeZone)}</p>
          <p>{message.body}</p>
          {message.attachment_path && <Attachment path={message.attachment_path} />}
        </div>
      ))}
    </section>
  );
}
