import { once } from "node:events";
import net from "node:net";

export async function assertPortsFree(ports) {
  for (const port of Object.values(ports)) {
    const probe = net.createServer().listen(port, "127.0.0.1");
    await once(probe, "listening").catch((cause) => {
      throw new Error(
        `Port ${port} is in use. Stop the program that has it, or run: npm run dev -- --port ${ports.app + 100}`,
        { cause },
      );
    });
    await once(probe.close(), "close");
  }
}
