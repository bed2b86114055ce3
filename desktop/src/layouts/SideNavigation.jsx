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
          <NavLink key={path} to={path} end className="navigation-item">
            <Icon name={icon} />
            {title}
          </NavLink>
        ))}
      </nav>
      <div className="account">
        <p>
          <strong>{company.name}</strong>
          {membership.display_name} · {ROLE_LABELS[membership.role]}
        </p>
        {changeCompany && (
          <button className="navigation-item" onClick={changeCompany}>
            <Icon name="arrow-right-arrow-left" />
            Change company
          </button>
        )}
        <button className="navigation-item" onClick={api.signOut}>
          <Icon name="sign-out" />
          Logout
        </button>
      </div>
    </aside>
  );
}
