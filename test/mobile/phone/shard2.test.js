import { loadShard } from "./support/shards";

loadShard(2);
