import logoUrl from "../assets/logo.svg";

export default function Wordmark() {
  return (
    <div className="wordmark">
      <img src={logoUrl} alt="" width="34" height="34" />
      <span>Threadmark</span>
    </div>
  );
}
