import Wordmark from "../components/Wordmark.jsx";

/** The frame of the pages before a company is open. */
export default function EntryLayout({ title, children }) {
  return (
    <div className="entry-layout">
      <title>{`${title} · Threadmark`}</title>
      <aside className="entry-brand">
        <Wordmark />
        <div>
          <p className="entry-headline">Every asset, every check, one record.</p>
          <p>Compliance reports, exports and the audit trail for the buildings in your care.</p>
        </div>
      </aside>
      <main className="entry-content">
        <h1>{title}</h1>
        {children}
      </main>
    </div>
  );
}
