<resources>
    <string name="focus_service_name">Streamside Fokus</string>
    <string name="focus_service_description">Blockerar de appar och webbplatser du väljer tills dina vanor är klara. Tjänsten ser vilken app som är öppen och adressen i webbläsaren. Inget av det sparas eller skickas.</string>
    <string name="widget_name">Dagens vers</string>
    <string name="widget_description">En ny vers varje dag.</string>
    <string name="widget_empty">Öppna Streamside för att se dagens vers.</string>
</resources>
