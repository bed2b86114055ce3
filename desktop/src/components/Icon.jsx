export default function Icon({ name }) {
  return <i className={`pi pi-${name}`} aria-hidden="true" />;
}
