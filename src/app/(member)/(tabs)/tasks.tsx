export default function TasksScreen(): null {
  return null;
}
