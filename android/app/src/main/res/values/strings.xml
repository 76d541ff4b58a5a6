<resources>
  <string name="app_name">Workday Break</string>
  <string name="wind_down_short">Wind down</string>
  <string name="wind_down_long">Wind down (3 min)</string>
</resources>
