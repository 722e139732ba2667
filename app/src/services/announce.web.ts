const region = document.body.appendChild(document.createElement('div'));
region.role = 'status';
region.style.cssText =
  'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(message: string): void {
  region.textContent = message;
}
