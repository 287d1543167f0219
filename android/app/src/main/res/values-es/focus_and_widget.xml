<resources>
    <string name="focus_service_name">Enfoque de Streamside</string>
    <string name="focus_service_description">Bloquea las apps y los sitios que elijas hasta que completes tus hábitos. Ve qué app está abierta y la dirección de tu navegador. No guarda ni envía nada de ello.</string>
    <string name="widget_name">Versículo del día</string>
    <string name="widget_description">Un versículo nuevo cada día.</string>
    <string name="widget_empty">Abre Streamside para ver el versículo de hoy.</string>
</resources>
