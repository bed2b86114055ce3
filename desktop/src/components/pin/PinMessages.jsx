import { describeMessage } from "@threadmark/domain";
import { useFileUrl } from "../../hooks/useFileUrl.js";
import { useSession } from "../../hooks/useSession.js";

function Attachment({ path }) {
  const { data: url, isError } = useFileUrl(path);
  if (isError) return <p className="caption">Its photo could not be loaded</p>;
  return (
    url && (
      <a href={url} target="_blank" rel="noreferrer">
        <img src={url} alt="The message's photo" />
      </a>
    )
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
