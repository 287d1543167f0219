<resources>
    <string name="focus_service_name">Streamside Focus</string>
    <string name="focus_service_description">Blocks the apps and websites that you choose until your habits are done. It sees which app is open and the address in your browser. It stores neither and sends nothing.</string>
    <string name="widget_name">Daily verse</string>
    <string name="widget_description">A new verse each day.</string>
    <string name="widget_empty">Open Streamside to see today’s verse.</string>
</resources>
