import { ROLE_LABELS } from "@threadmark/domain";
import { NavLink } from "react-router-dom";
import Icon from "../components/Icon.jsx";
import Wordmark from "../components/Wordmark.jsx";
import { useSession } from "../hooks/useSession.js";

export default function SideNavigation({ pages }) {
  const { api, company, membership, changeCompany } = useSession();
  return (
    <aside className="side-navigation">
      <Wordmark />
      <nav aria-label="Reports">
        {pages.map(({ path, title, icon }) => (
          <NavLink key={path} to={path} end className="navigation-item" title={title}>
            <Icon name={icon} />
            <span>{title}</span>
          </NavLink>
        ))}
      </nav>
      <div className="account">
        <p>
          <strong>{company.name}</strong>
          <span>{membership.display_name}</span>
          <span>{ROLE_LABELS[membership.role]}</span>
        </p>
        {changeCompany && (
          <button className="navigation-item" title="Change company" onClick={changeCompany}>
            <Icon name="arrow-right-arrow-left" />
            <span>Change company</span>
          </button>
        )}
        <button className="navigation-item" title="Logout" onClick={api.signOut}>
          <Icon name="sign-out" />
          <span>Logout</span>
        </button>
      </div>
    </aside>
  );
}
