/** One line that ends in an ellipsis when it is too long for its column, and shows whole on hover. */
export default function TruncatedText({ className = "", children }) {
  return (
    <span className={`truncated-text ${className}`} title={children}>
      {children}
    </span>
  );
}
