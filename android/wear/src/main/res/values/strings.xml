<resources>
  <string name="app_name">Workday Break</string>
  <string name="screen_break">1-min screen break</string>
  <string name="wind_down">3-min wind-down</string>
  <string name="plan_paused">Today’s plan is paused.</string>
  <string name="next_step">First, leave yourself a next step in your own tools.</string>
  <string name="start">Start</string>
  <string name="back">Back</string>
  <string name="screen_break_guide">Look at something far away.</string>
  <string name="wind_down_guide">Let your shoulders drop. Work can wait.</string>
  <string name="safety">Stop if uncomfortable</string>
  <string name="end_early">End early</string>
  <string name="under_way">Break under way</string>
  <string name="feeling">How do you feel now?</string>
  <string name="better">Better</string>
  <string name="same">Same</string>
  <string name="worse">Worse</string>
  <string name="skip">Skip</string>
  <string name="unsaved">That could not be saved. Free some space on the watch.</string>
</resources>
